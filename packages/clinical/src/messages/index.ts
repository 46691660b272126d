export const messageFacts = {};
