export function createMemoryMailer() {
  const messages = [];
  return {
    async sendMail(message) {
      messages.push(message);
    },
    listMessagesTo: email => messages.filter(message => message.to === email),
  };
}
