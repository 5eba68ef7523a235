import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { LocationFix } from '@/adapters/location';
import type { Position } from '@/lib/coordinates/coordinates';
import { HOUR_MS } from '@/lib/time';
import { NO_FIX_TIMEOUT_MS } from '@/services/position/position-tracker';

import { createScreenServices, renderRoutes } from '../../../../test/support/render-routes';
import { PositionField } from '../position-field';

const antakya = { lat: 36.2025, lon: 36.1606 };

async function renderField({
  initialValue = undefined as Position | undefined,
  takesFirstFix = false,
}) {
  const services = await createScreenServices();
  const onChange = jest.fn();
  let onFix: ((fix: LocationFix) => void) | undefined;
  services.adapters.location.watchFixes = async (listener) => {
    onFix = listener;
    return () => undefined;
  };

  function Form() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <PositionField label="Position" {...{ value, onChange, takesFirstFix }} />;
  }
  renderRoutes(services, { index: Form }, '/');
  await act(async () => undefined);

  async function emitFix(changes: Partial<LocationFix> = {}) {
    const fix = { ...antakya, accuracyM: 4, altitudeM: null, timestampMs: Date.now(), ...changes };
    await act(async () => onFix?.(fix));
  }
  return { onChange, emitFix };
}

async function pressButton(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function submitText(text: string) {
  await pressButton('Type or paste');
  fireEvent.changeText(screen.getByLabelText('Coordinates or map link'), text);
  await pressButton('Use this position');
}

describe('PositionField', () => {
  it('takes no fix until it is asked to', async () => {
    const { onChange, emitFix } = await renderField({});
    await emitFix();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('shows the accuracy and age of the fix that "Use my position" took', async () => {
    const { emitFix } = await renderField({});
    await emitFix({ timestampMs: Date.now() - 3000 });
    await pressButton('Use my position');
    expect(screen.getByText('GPS ±4 m · 3 s ago')).toBeOnTheScreen();
  });

  it('takes the first fix by itself with takesFirstFix', async () => {
    const { onChange, emitFix } = await renderField({ takesFirstFix: true });
    await emitFix();
    expect(onChange.mock.calls).toEqual([[{ ...antakya, accuracyM: 4 }]]);
  });

  it('never replaces a stored position by itself', async () => {
    const { onChange, emitFix } = await renderField({
      takesFirstFix: true,
      initialValue: { lat: 1, lon: 2 },
    });
    await emitFix();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('never replaces a typed position with a fix that arrives later', async () => {
    const { onChange, emitFix } = await renderField({ takesFirstFix: true });
    await submitText('38.8977 N 77.0365 W');
    await emitFix();
    expect(onChange.mock.calls).toEqual([[{ lat: 38.8977, lon: -77.0365 }]]);
  });

  it('uses a two-hour-old fix only when the user chooses it by its age', async () => {
    const { onChange, emitFix } = await renderField({ takesFirstFix: true });
    await emitFix({ timestampMs: Date.now() - 2 * HOUR_MS });
    await act(() => jest.advanceTimersByTimeAsync(NO_FIX_TIMEOUT_MS));
    expect(onChange).not.toHaveBeenCalled();
    await pressButton('Use last fix (±4 m · 2 h ago)');
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('warns about a fix that is wider than a building', async () => {
    await renderField({ initialValue: { ...antakya, accuracyM: 120 } });
    expect(screen.getByText(/may be off by more than a building/)).toBeOnTheScreen();
  });

  it('refuses ambiguous text with a message', async () => {
    const { onChange } = await renderField({});
    await submitText('36,20');
    expect(screen.getByText(/not one clear position/)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('keeps typed text when its sheet is closed and opened again', async () => {
    await renderField({});
    await submitText('37S BA 447');
    await pressButton('Close');
    await pressButton('Type or paste');
    expect(screen.getByLabelText('Coordinates or map link')).toHaveDisplayValue('37S BA 447');
  });

  it('restores a cleared position on undo', async () => {
    const { onChange } = await renderField({ initialValue: antakya });
    await pressButton('Clear position');
    await pressButton('Undo');
    expect(onChange.mock.calls).toEqual([[undefined], [antakya]]);
  });
});
