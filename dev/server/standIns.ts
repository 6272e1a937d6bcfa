import type { Clock } from "@fencerow/server/clock";
import type { Services } from "@fencerow/server/context";
import { FeedUnreachable } from "@fencerow/server/feeds/feedFaults";
import type { ImageryFeed } from "@fencerow/server/imagery/feed";
import type { Mail } from "@fencerow/server/mail/mailer";
import { standInMarkets } from "../feeds/markets";
import { standInRadar } from "../feeds/radar";
import { standInWeather } from "../feeds/weather";
import type { Letter, ServerSwitches } from "../workbenchState";

export interface StandIns {
  services: Pick<
    Services,
    "mail" | "imagery" | "weather" | "radar" | "markets"
  >;
  mailbox: (Mail & Letter)[];
  switches: ServerSwitches;
  /** Until this is called, the imagery feed has no scenes. */
  setImagery(feed: ImageryFeed): void;
}

export const createStandIns = (
  clock: Clock,
  onLetter?: (letter: Letter) => void,
): StandIns => {
  const mailbox: StandIns["mailbox"] = [];
  const switches: ServerSwitches = {
    machines: true,
    imagery: true,
    weather: true,
    markets: true,
  };
  let imagery: ImageryFeed = { credit: "No imagery", search: async () => [] };

  const whileOn =
    <Args extends unknown[], Result>(
      name: keyof ServerSwitches,
      call: (...args: Args) => Promise<Result>,
    ) =>
    async (...args: Args): Promise<Result> => {
      if (!switches[name])
        throw new FeedUnreachable(`The ${name} stand-in is switched off.`);
      return call(...args);
    };

  return {
    mailbox,
    switches,
    setImagery: (feed) => {
      imagery = feed;
    },
    services: {
      mail: {
        send: async (mail) => {
          const letter = {
            ...mail,
            code: /\b\d{6}\b/.exec(mail.text)?.[0] ?? null,
            receivedAt: new Date().toISOString(),
          };
          mailbox.push(letter);
          onLetter?.(letter);
        },
      },
      imagery: {
        get credit() {
          return imagery.credit;
        },
        search: whileOn("imagery", (query) => imagery.search(query)),
      },
      weather: {
        forecast: whileOn("weather", standInWeather(clock.now).forecast),
      },
      radar: { tile: whileOn("weather", standInRadar(clock.now).tile) },
      markets: { quotes: whileOn("markets", standInMarkets(clock.now).quotes) },
    },
  };
};
