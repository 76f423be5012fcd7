import type { ReactElement } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { REMINDER_DESTINATIONS, type ReminderDestination } from '@/types/reminder';

import { DESTINATION_APPEARANCES } from './reminderAppearance';

interface DestinationSheetProps {
  isOpen: boolean;
  value: ReminderDestination;
  onChange: (destination: ReminderDestination) => void;
  onClose: () => void;
}

export function DestinationSheet({ isOpen, value, onChange, onClose }: DestinationSheetProps): ReactElement {
  function handleSelect(destination: ReminderDestination): void {
    onChange(destination);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title="This reminder opens" onClose={onClose}>
        <ListCard>
          {REMINDER_DESTINATIONS.map((destination) => (
            <CheckRow
              key={destination}
              role="radio"
              {...DESTINATION_APPEARANCES[destination]}
              isChecked={destination === value}
              onToggle={() => handleSelect(destination)}
            />
          ))}
        </ListCard>
      </SheetContent>
    </Sheet>
  );
}
