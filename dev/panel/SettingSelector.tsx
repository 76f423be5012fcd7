import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { useDevSettings, type DevSettings } from '../devSettings';

interface SettingSelectorProps<Name extends keyof DevSettings> {
  title: string;
  name: Name;
  values: readonly DevSettings[Name][];
}

export function SettingSelector<Name extends keyof DevSettings>({
  title,
  name,
  values,
}: SettingSelectorProps<Name>): ReactElement {
  const currentValue = useDevSettings((settings) => settings[name]);

  return (
    <Section title={title}>
      <SegmentedControl
        isCompact
        label={title}
        options={values.map((value) => ({ value, label: String(value) }))}
        value={currentValue}
        onChange={(value) => useDevSettings.setState({ [name]: value })}
      />
    </Section>
  );
}
