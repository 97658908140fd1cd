export const ASSISTANT_ERROR_MESSAGES = {
  invalidAddress: 'Enter an address that starts with https:// or http://localhost.',
  insecureAddress: 'Any address but localhost must start with https://.',
  invalidPairingToken: 'Enter the whole token that the companion shows.',
  modelRequired: 'Enter the model’s name as your provider spells it.',
  invalidProviderKey: 'Paste the key without spaces or line breaks.',

  companionUnreachable:
    'Can’t reach the companion. Check that it is running and the phone is connected to it.',
  companionTokenRefused: 'The companion refused this token. Enter the one that it shows now.',
  companionHostRefused:
    'The companion doesn’t allow this address. Start it with --allow-host and your proxy’s name.',
  appDisconnected: 'Tallyrod is not connected. Open it on the phone and keep it in front.',
  toolTimeout: 'Tallyrod did not answer in time. Check AI Changes before trying again.',

  providerUnauthorized: 'Your provider refused the key. Check it in the assistant’s settings.',
  providerRateLimited: 'Your provider’s rate or spending limit was reached. Wait, then try again.',
  providerTimeout: 'Your provider took too long to answer.',
  providerUnreachable: 'The companion can’t reach your provider. Check its address.',
  providerInvalidReply: 'That address did not answer like an OpenAI-compatible provider.',
  providerFailed: ({ status, reason }) =>
    `Your provider returned error ${status}. ${reason}`.trim(),
  stepLimitReached: ({ stepCount }) => `Stopped after ${stepCount} steps. Try a smaller request.`,

  unknownTool: 'The AI asked for something that Tallyrod can’t do.',
  invalidToolInput: 'The AI’s request was not valid. Nothing was changed.',
  liveControlOff: 'Live control is off in AI Changes, so the AI can’t edit or navigate.',
  projectSwitched: 'Another project was opened in the meantime. Nothing was changed.',
  sheetNotCurrent: 'That sheet was deleted or replaced by a newer revision.',
  editHasNoEffect: 'That edit changes nothing.',
  diameterNeedsPipe: 'Only a pipe run has a diameter.',
  tooManyPendingChanges: 'Too many edits are waiting. Accept or reject some in AI Changes first.',
  changeAlreadyDecided: 'That edit was already accepted or rejected.',
  changeTargetChanged: 'This has changed since the AI proposed the edit. Check it again.',
  changeEditedSince: 'Not undone, because it has been edited again since.',
  scaleInUse: 'Not undone, because takeoffs on the sheet now need a scale.',
  quoteAlreadySent: 'Not undone, because the request is no longer a draft.',

  importDirectoryNotSet: 'Start the companion with --import-directory to import plans.',
  planFileNotAllowed: 'Only PDFs and images in the companion’s import directory can be imported.',
  planDownloadFailed: 'The plan did not arrive from the companion. Nothing was imported.',
};
