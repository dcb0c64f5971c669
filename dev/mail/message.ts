export interface CaughtMessage {
  from: string;
  /** The envelope's recipient addresses. */
  to: string[];
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}
