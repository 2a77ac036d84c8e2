import { useEffect, useState } from 'react';
import {
  DEVICE_CHANGE_EVENT,
  SIMULATED_POSITIONS,
  getDevice,
  updateDevice,
} from './simulatedDevice';

/** Controls of the simulated phone, shown beside it on a wide window. */
export default function DevicePanel() {
  const [device, setDevice] = useState(getDevice);
  const townNames = Object.keys(SIMULATED_POSITIONS);

  useEffect(() => {
    const handleChange = () => setDevice(getDevice());
    window.addEventListener(DEVICE_CHANGE_EVENT, handleChange);
    return () => window.removeEventListener(DEVICE_CHANGE_EVENT, handleChange);
  }, []);

  return (
    <>
      <h2>Simulated phone</h2>
      <label>
        Position
        <select
          value={townNames.find((name) => SIMULATED_POSITIONS[name].lat === device.position.lat)}
          onChange={({ target }) => updateDevice({ position: SIMULATED_POSITIONS[target.value] })}
        >
          {townNames.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Location permission
        <select
          value={device.locationPermission}
          onChange={({ target }) => updateDevice({ locationPermission: target.value })}
        >
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={device.isOffline}
          onChange={({ target }) => updateDevice({ isOffline: target.checked })}
        />
      </label>
      <p>The theme and the language follow this browser.</p>
    </>
  );
}
