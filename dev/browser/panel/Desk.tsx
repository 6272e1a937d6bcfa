import { Mark } from "@fencerow/app/components/Mark";
import { type ReactElement, useEffect, useState } from "react";
import { TEST_ACCOUNTS } from "../../demo/accounts";
import type { ServerSwitches } from "../../workbenchState";
import { autofill } from "./autofill";
import "./desk.css";
import { Mailbox } from "./Mailbox";
import { PhoneSwitches } from "./PhoneSwitches";
import { Toggle } from "./Toggle";
import { Tray } from "./Tray";
import { useWorkbenchState } from "./useWorkbenchState";

const PHONES = [
  ...Object.entries(TEST_ACCOUNTS).map(([role, { displayName, email }]) => ({
    name: role,
    owner: displayName,
    email,
  })),
  { name: "newcomer", owner: "New user", email: null },
];
const LAST_PHONE_KEY = "lastPhone";

const SERVER_SWITCHES: [keyof ServerSwitches, string][] = [
  ["machines", "Machines sending"],
  ["imagery", "Imagery feed"],
  ["weather", "Weather feed"],
  ["markets", "Markets feed"],
];

const frameOf = (phone: string) => () =>
  document.querySelector<HTMLIFrameElement>(`iframe[name="${phone}"]`);

/** The app in a phone-sized frame, beside the accounts, mailbox and switches that it is tried with. */
export const Desk = (): ReactElement => {
  const [phone, setPhone] = useState(
    () =>
      PHONES.find(
        ({ name }) => name === localStorage.getItem(LAST_PHONE_KEY),
      ) ?? PHONES[0]!,
  );
  const [state, setServerSwitches] = useWorkbenchState();

  useEffect(() => {
    localStorage.setItem(LAST_PHONE_KEY, phone.name);
    if (phone.email) void autofill(frameOf(phone.name), "email", phone.email);
  }, [phone]);

  const enterCode = async (code: string): Promise<void> => {
    const box = await autofill(frameOf(phone.name), "one-time-code", code);
    box?.dispatchEvent(
      new KeyboardEvent("keydown", { key: "Enter", bubbles: true }),
    );
  };

  return (
    <div className="desk">
      <iframe
        key={phone.name}
        name={phone.name}
        title="Phone"
        src={`/?phone=${phone.name}`}
      />
      <aside>
        <header>
          <Mark size={36} />
          <h1>Fencerow workbench</h1>
        </header>
        <section>
          <h2>Test accounts</h2>
          <p>
            Each has its own phone. Pick one, send its code, then use the code
            from the mailbox.
          </p>
          <div className="accounts">
            {PHONES.map((choice) => (
              <button
                key={choice.name}
                aria-pressed={choice.name === phone.name}
                onClick={() => setPhone({ ...choice })}
              >
                <b>{choice.owner}</b>
                <small>{choice.email ?? "Any address, no farm yet"}</small>
              </button>
            ))}
          </div>
        </section>
        <Mailbox letters={state?.letters ?? []} onUseCode={enterCode} />

        <PhoneSwitches />
        <section>
          <h2>Around the server</h2>
          <p>
            Weather is cached for 30 minutes and prices for 5, so those two
            switches take that long to show.
          </p>
          {state ? (
            <div className="toggles">
              {SERVER_SWITCHES.map(([key, name]) => (
                <Toggle
                  key={key}
                  name={name}
                  on={state.switches[key]}
                  onChange={(on) => setServerSwitches({ [key]: on })}
                />
              ))}
            </div>
          ) : (
            <p>No answer yet. Check that npm run dev is still running.</p>
          )}
        </section>
        <Tray phone={phone.name} />
      </aside>
    </div>
  );
};
