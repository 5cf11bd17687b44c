export function createMemoryMailer() {
  const messages = [];
  return {
    async sendMail(message) {
      messages.push(message);
    },
    listMessagesTo: email => messages.filter(message => message.to === email),
  };
}

export function extractSignInCode(messages) {
  return messages.map(message => message.text.match(/^\d{6}$/m)?.[0]).findLast(Boolean);
}
