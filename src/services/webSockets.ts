export interface SocketSubscription {
  url: string;
  /** Sent as soon as the connection is open. */
  firstMessage: string;
  onMessage: (message: string) => void;
  /** Aborting it closes the connection. */
  signal: AbortSignal;
}

export interface WebSockets {
  /** Resolves to the close code once the connection has ended or failed. It never rejects. */
  receiveMessages(subscription: SocketSubscription): Promise<number>;
}

export const deviceWebSockets: WebSockets = {
  receiveMessages: ({ url, firstMessage, onMessage, signal }) =>
    new Promise((resolve) => {
      const socket = new WebSocket(url);
      const closeSocket = () => socket.close();
      signal.addEventListener('abort', closeSocket);
      // Android ignores `close` during the handshake. The server closes a silent connection.
      socket.onopen = () => signal.aborted || socket.send(firstMessage);
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = ({ code }) => {
        signal.removeEventListener('abort', closeSocket);
        resolve(code);
      };
    }),
};
