import { marketsSchema, SPARKLINE_DAYS } from "@fencerow/core/markets/quotes";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import { sort } from "d3-array";
import { type ReactElement, useTransition } from "react";
import { Text } from "react-native";
import { AwaitingFeed } from "../../components/AwaitingFeed";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { shared } from "../../constants/sharedStyles";
import { usePreference } from "../../hooks/useKept";
import { useNow } from "../../hooks/useNow";
import { useReply } from "../../hooks/useReply";
import { CommodityCard } from "./CommodityCard";

const NONE_PINNED: string[] = [];

export const MarketsScreen = (): ReactElement => {
  const now = useNow(MINUTE_MS);
  const { data, stale, error, refresh } = useReply("/markets", marketsSchema, {
    maxAgeMs: MINUTE_MS,
  });
  const [pins, setPins] = usePreference("pinnedCommodities", NONE_PINNED);
  const [refreshing, startRefresh] = useTransition();
  const onRefresh = (): void => startRefresh(refresh);

  return (
    <Screen title="Markets" refresh={{ refreshing, onRefresh }}>
      {data ? (
        <>
          {(stale || data.stale) && (
            <Notice
              tone="watch"
              icon="clock-alert-outline"
              action={{ label: "Retry", onPress: onRefresh }}
            >
              Stale prices: they couldn't be refreshed. Each shows its own time.
            </Notice>
          )}
          {sort(data.items, ({ symbol }) => !pins.includes(symbol)).map(
            (commodity) => {
              const { symbol } = commodity;
              const pinned = pins.includes(symbol);
              return (
                <CommodityCard
                  key={symbol}
                  commodity={commodity}
                  now={now}
                  pinned={pinned}
                  onTogglePin={() =>
                    setPins(
                      pinned
                        ? pins.filter((other) => other !== symbol)
                        : [...pins, symbol],
                    )
                  }
                />
              );
            },
          )}
          <Text style={[shared.caption, shared.centred]}>
            Each line shows {SPARKLINE_DAYS} days of closes, over their lowest
            and highest.
          </Text>
        </>
      ) : (
        <AwaitingFeed error={error} onRetry={onRefresh} />
      )}
    </Screen>
  );
};
