import type { ReactElement } from "react";
import { setSwitches, useSwitch } from "../switches";

export const Tray = ({ phone }: { phone: string }): ReactElement | null => {
  const items = useSwitch("tray").filter((item) => item.phone === phone);
  if (items.length === 0) return null;

  return (
    <section>
      <h2>Notifications</h2>
      {items.map(({ id, title, body }) => (
        <div className="letter" key={id}>
          <span>
            <b>{title}</b>
            <small>{body}</small>
          </span>
          <button onClick={() => setSwitches({ tapped: id })}>Open</button>
        </div>
      ))}
    </section>
  );
};
