const KEPT_MESSAGES = 5000;

export interface Message {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export class Mailbox {
  private messages: Message[] = [];

  add(message: Message): void {
    this.messages = [message, ...this.messages.slice(0, KEPT_MESSAGES - 1)];
  }

  /** The mail of one address, in any letter case, or everyone's. */
  newestFirst(to = ''): Message[] {
    const address = to.trim().toLowerCase();
    return this.messages.filter(message => !address || message.to.toLowerCase() === address);
  }
}
