import type { ReactElement } from "react";
import { setSwitches, useSwitch } from "../switches";
import { PERMISSIONS, SCALE_LINES } from "../switchValues";
import { PositionControl } from "./PositionControl";
import { Toggle } from "./Toggle";

export const PhoneSwitches = (): ReactElement => {
  const signal = useSwitch("signal");
  const denied = useSwitch("denied");
  const scaleLine = useSwitch("scaleLine");
  const qrCode = useSwitch("qrCode");

  return (
    <section>
      <h2>Around the phone</h2>
      <div className="toggles">
        <Toggle
          name="Signal"
          on={signal}
          onChange={(on) => setSwitches({ signal: on })}
        />
        {PERMISSIONS.map((permission) => (
          <Toggle
            key={permission}
            name={`Allow ${permission}`}
            on={!denied.includes(permission)}
            onChange={(on) =>
              setSwitches({
                denied: on
                  ? denied.filter((other) => other !== permission)
                  : [...denied, permission],
              })
            }
          />
        ))}
      </div>
      <PositionControl />
      <label className="setting">
        Scale
        <select
          value={scaleLine ?? ""}
          onChange={(event) =>
            setSwitches({ scaleLine: event.target.value || null })
          }
        >
          {Object.entries(SCALE_LINES).map(([name, line]) => (
            <option key={name} value={line}>
              {name}
            </option>
          ))}
          <option value="">Switched off</option>
        </select>
      </label>
      <label className="setting">
        QR code in view
        <input
          type="text"
          value={qrCode ?? ""}
          onChange={(event) =>
            setSwitches({ qrCode: event.target.value || null })
          }
        />
      </label>
    </section>
  );
};
