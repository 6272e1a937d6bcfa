import type { ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { ErrorState } from "../components/ErrorState";
import { Screen } from "../components/Screen";
import { PausedWhileCovered } from "./PausedWhileCovered";

const Fault = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <Screen title="Something went wrong">
    <ErrorState
      title="This screen couldn't be shown"
      message="Your saved work is safe, and still goes out when there is signal."
      onRetry={resetErrorBoundary}
    />
  </Screen>
);

/** A phone closes the app on an error that nothing catches, and with it the sending of unsent work. */
export const guardScreen = ({
  children,
}: {
  children: ReactElement;
}): ReactElement => (
  <ErrorBoundary FallbackComponent={Fault}>
    <PausedWhileCovered>{children}</PausedWhileCovered>
  </ErrorBoundary>
);
