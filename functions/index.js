const { resolve4 } = require('node:dns/promises');
const { defineSecret } = require('firebase-functions/params');
const { createTransport } = require('nodemailer');
const { createFunctions } = require('./createFunctions');

const operatorSmtpUrl = defineSecret('OPERATOR_SMTP_URL');
const operatorMailFrom = defineSecret('OPERATOR_MAIL_FROM');

function sendOperatorMail(message) {
  const url = new URL(operatorSmtpUrl.value());
  url.searchParams.set('requireTLS', 'true');
  return createTransport(url.href).sendMail({ ...message, from: operatorMailFrom.value() });
}

module.exports = createFunctions({ sendOperatorMail, resolveHost: resolve4, createTransport }, [
  operatorSmtpUrl,
  operatorMailFrom,
]);
