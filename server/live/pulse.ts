import type { WebSocket } from 'ws';

/** Many times what the fastest thumb sends. Each message may be a write to disk, for which every room waits. */
const MAX_MESSAGES_PER_PULSE = 300;

interface Pulse {
  isGreeted: () => boolean;
  onFlood: () => void;
}

/** A phone that loses its signal sends no goodbye. Each socket has its own timer, so that the pings are spread out. */
export const watchPulse = (socket: WebSocket, pingMs: number, { isGreeted, onFlood }: Pulse): void => {
  let hasAnswered = true;
  let messageCount = 0;
  const timer = setInterval(() => {
    if (hasAnswered && isGreeted()) {
      hasAnswered = false;
      messageCount = 0;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, pingMs);
  socket.on('pong', () => {
    hasAnswered = true;
  });
  socket.on('message', () => {
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_PULSE) {
      onFlood();
    }
  });
  socket.once('close', () => clearInterval(timer));
};
