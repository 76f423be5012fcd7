import type { ReactElement } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { BuildingIcon, CableIcon, DumbbellIcon, PersonStandingIcon, type LucideIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import { useProfileField } from '@/hooks/useProfileField';
import { EQUIPMENT, type Equipment } from '@/types/profile';
import { toggleElement } from '@/utils/collections';

const EQUIPMENT_ROWS: Record<Equipment, { icon: LucideIcon; caption: string }> = {
  dumbbells: { icon: DumbbellIcon, caption: 'Any pair you have at home' },
  bands: { icon: CableIcon, caption: 'Loops or long bands' },
  gym: { icon: BuildingIcon, caption: 'Machines, dumbbells and bands' },
};

const FLOOR_WORK_OPTIONS = [
  { value: true, label: 'Fine by me' },
  { value: false, label: 'Avoid the floor' },
];

export function EquipmentFields(): ReactElement {
  const equipment = useProfileField('equipment');
  const floorWork = useProfileField('floorWork');

  return (
    <>
      <CheckRow
        isStandalone
        icon={PersonStandingIcon}
        title="No equipment"
        caption="A wall and a chair are plenty"
        isChecked={equipment.value.length === 0}
        onToggle={() => equipment.setValue([])}
      />
      {EQUIPMENT.map((item) => (
        <CheckRow
          key={item}
          isStandalone
          {...EQUIPMENT_ROWS[item]}
          title={EQUIPMENT_LABELS[item]}
          isChecked={equipment.value.includes(item)}
          onToggle={() => equipment.setValue(toggleElement(equipment.value, item))}
        />
      ))}
      <Section title="Exercises on the floor">
        <SegmentedControl
          label="Exercises on the floor"
          options={FLOOR_WORK_OPTIONS}
          value={floorWork.value}
          onChange={floorWork.setValue}
        />
      </Section>
    </>
  );
}
