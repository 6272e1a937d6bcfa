import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

export interface Relay {
  url: string;
  hasSignal(): boolean;
  setSignal(on: boolean): void;
  close(): void;
}

/** The air between one phone and the server. With no signal, requests fail and open sockets drop. */
export const startRelay = async (serverUrl: string): Promise<Relay> => {
  const { hostname, port } = new URL(serverUrl);
  const links = new Set<Socket>();
  let signal = true;

  const listener = createServer({ noDelay: true }, (phone) => {
    if (!signal) return phone.destroy();
    links.add(phone);
    const server = connect({
      host: hostname,
      port: Number(port),
      noDelay: true,
    });
    pipeline(phone, server, phone, () => links.delete(phone));
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");

  const setSignal = (on: boolean): void => {
    signal = on;
    if (!on) links.forEach((link) => link.destroy());
  };

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    hasSignal: () => signal,
    setSignal,
    close: () => {
      setSignal(false);
      listener.close();
    },
  };
};
