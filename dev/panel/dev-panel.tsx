import type { CSSProperties } from 'react';
import { useStore } from 'zustand';

import {
  apiModes,
  type DeviceState,
  deviceStore,
  gpsModes,
  locationPermissions,
  mediaPermissions,
  networkTypes,
} from '../device-state';
import { fakeLogin, fakeTeamCode } from '../fake-api/preview-fetch';
import { devPanelStore } from './panel-store';

const switches = [
  { key: 'isAirplaneMode', label: 'Airplane mode' },
  { key: 'hasMapboxToken', label: 'Mapbox token' },
  { key: 'isMapServerDown', label: 'Map server down' },
  { key: 'isStorageFull', label: 'Storage full' },
] satisfies { key: keyof DeviceState; label: string }[];

const choices = [
  { key: 'networkType', label: 'Network', options: networkTypes },
  { key: 'apiMode', label: 'API', options: apiModes },
  { key: 'gpsMode', label: 'GPS', options: gpsModes },
  { key: 'locationPermission', label: 'Location', options: locationPermissions },
  { key: 'cameraPermission', label: 'Camera', options: mediaPermissions },
  { key: 'photoLibraryPermission', label: 'Photo library', options: mediaPermissions },
] satisfies { key: keyof DeviceState; label: string; options: readonly string[] }[];

const styles = {
  panel: {
    position: 'fixed',
    top: 0,
    left: '50%',
    transform: 'translateX(-50%)',
    zIndex: 1000,
    display: 'grid',
    borderRadius: '0 0 8px 8px',
    background: '#312E81',
    color: 'white',
    font: '13px system-ui',
  },
  toggle: { padding: '0 12px', fontSize: 10 },
  row: { display: 'flex', justifyContent: 'space-between', gap: 24, padding: '6px 12px' },
  select: { color: 'black', background: 'white' },
} satisfies Record<string, CSSProperties>;

/** Sets the simulated phone's state. It is plain DOM, outside the app. */
export function DevPanel() {
  const { isOpen } = useStore(devPanelStore);
  return (
    <div id="dev-panel" style={styles.panel}>
      <button style={styles.toggle} onClick={() => devPanelStore.setState({ isOpen: !isOpen })}>
        {isOpen ? 'HIDE' : 'DEV'}
      </button>
      {isOpen ? <DeviceControls /> : null}
    </div>
  );
}

function DeviceControls() {
  const device = useStore(deviceStore);
  return (
    <>
      {switches.map(({ key, label }) => (
        <label key={key} style={styles.row}>
          {label}
          <input
            type="checkbox"
            checked={device[key]}
            onChange={(event) => deviceStore.setState({ [key]: event.target.checked })}
          />
        </label>
      ))}
      {choices.map(({ key, label, options }) => (
        <label key={key} style={styles.row}>
          {label}
          <select
            style={styles.select}
            value={device[key]}
            onChange={(event) => deviceStore.setState({ [key]: event.target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <p style={styles.row}>
        Fake API: {fakeLogin.email}, {fakeLogin.password}, code {fakeTeamCode}
      </p>
    </>
  );
}
