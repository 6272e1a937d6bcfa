import type { ReactElement } from "react";
import type { Letter } from "../../workbenchState";

interface Props {
  letters: Letter[];
  onUseCode: (code: string) => void;
}

export const Mailbox = ({ letters, onUseCode }: Props): ReactElement => (
  <section>
    <h2>Mailbox</h2>
    {letters.length === 0 && (
      <p>Ask for a code on the phone, and it arrives here.</p>
    )}
    {letters.map(({ to, subject, code, receivedAt }) => (
      <div className="letter" key={receivedAt + to}>
        <span>
          <b>{to}</b>
          <small>
            {new Date(receivedAt).toLocaleTimeString()} · {subject}
          </small>
        </span>
        {code && <button onClick={() => onUseCode(code)}>Use {code}</button>}
      </div>
    ))}
  </section>
);
