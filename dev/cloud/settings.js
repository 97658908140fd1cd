const { emulators } = require('../../firebase.emulators.json');

/** The "demo-" prefix keeps the Firebase CLI and SDKs away from any real project. */
const PROJECT_ID = 'demo-tallyrod';

module.exports = {
  PROJECT_ID,
  FIREBASE_CONFIG: { projectId: PROJECT_ID, apiKey: 'demo-key' },
  LOOPBACK_HOST: '127.0.0.1',
  PORTS: {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
    smtp: 2526,
    inbox: 2527,
  },
  TEST_LOGIN: { email: 'estimator@example.com', password: 'tallyrod-dev' },
  /** The loopback SMTP server accepts any username with this password. */
  SMTP_PASSWORD: 'tallyrod-mail',
};
