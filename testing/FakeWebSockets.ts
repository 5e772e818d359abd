import type { SocketSubscription, WebSockets } from '@/services/webSockets';

const NORMAL_CLOSURE = 1000;

interface FakeSocket extends SocketSubscription {
  close(closeCode: number): void;
}

/** Lets a test act as the server. The Playwright flows use real connections. */
export class FakeWebSockets implements WebSockets {
  openSockets: FakeSocket[] = [];

  receiveMessages(subscription: SocketSubscription) {
    return new Promise<number>((resolve) => {
      const socket: FakeSocket = {
        ...subscription,
        close: (closeCode) => {
          this.openSockets = this.openSockets.filter((openSocket) => openSocket !== socket);
          resolve(closeCode);
        },
      };
      this.openSockets.push(socket);
      subscription.signal.addEventListener('abort', () => socket.close(NORMAL_CLOSURE));
    });
  }
}
