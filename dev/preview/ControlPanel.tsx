import type {ReactElement} from 'react';
import {type PreviewSettings, SETTING_OPTIONS, type SettingName} from './previewSettings';

const LABELS: Record<SettingName, string> = {
    location: 'Location',
    network: 'Network',
    billing: 'Billing',
    phone: 'Phone size',
    text: 'Text size (%)',
};

interface ControlPanelProps {
    settings: PreviewSettings;
    onChange: (name: SettingName, value: string) => void;

    onClearData: () => void;
}

export function ControlPanel({settings, onChange, onClearData}: ControlPanelProps): ReactElement {
    return (
        <aside>
            <h1>Forkflip preview</h1>
            <p>The phone’s screens with stand-ins for the map, location and store. The theme follows your system.</p>
            {(Object.keys(LABELS) as SettingName[]).map(name => (
                <label key={name}>
                    {LABELS[name]}
                    <select name={name} value={settings[name]} onChange={event => onChange(name, event.target.value)}>
                        {SETTING_OPTIONS[name].map(option => (
                            <option key={option}>{option}</option>
                        ))}
                    </select>
                </label>
            ))}

            <button onClick={onClearData}>Clear app data</button>
        </aside>
    );
}
