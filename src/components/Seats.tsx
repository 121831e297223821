import type {ReactElement} from 'react';
import {View} from 'react-native';

interface SeatsProps {
  capacity: number;
  takenCount: number;
  /** The height of one seat. */
  size?: number;
}

/** A decorative row of seats: taken ones first, then open ones in the accent colour. */
export function Seats({
  capacity,
  takenCount,
  size = 14,
}: SeatsProps): ReactElement {
  return (
    <View aria-hidden className="flex-row" style={{gap: size * 0.22}}>
      {Array.from({length: capacity}, (_, index) => (
        <View
          key={index}
          className={`rounded-b-sm border ${
            index < takenCount
              ? 'border-text-muted bg-text-muted opacity-60'
              : 'border-accent-text bg-accent'
          }`}
          style={{
            width: size * 0.9,
            height: size,
            borderTopLeftRadius: size * 0.45,
            borderTopRightRadius: size * 0.45,
          }}
        />
      ))}
    </View>
  );
}
