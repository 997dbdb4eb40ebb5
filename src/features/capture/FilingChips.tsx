import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Chips, RemovableChip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { showDay } from '@/domain/calendar';
import { offerFacts, showFact } from '@/domain/captureOffers';
import { chipsOf, filingOf, keyOf, type Fact } from '@/domain/draft';
import { ChoosePlace } from '@/entities/places/ChoosePlace';
import { useToday } from '@/state/useClock';
import { useLive } from '@/state/useLive';
import { space } from '@/theme/tokens';
import { DaySheet } from './DaySheet';
import type { CaptureSession } from './useCapture';

const ICONS: Record<Fact['kind'], IconName> = {
  gathering: 'sparkles-outline',
  place: 'location-outline',
  day: 'calendar-outline',
  phone: 'call-outline',
  birthday: 'gift-outline',
  pair: 'people-outline',
  visit: 'heart-outline',
};
const LIKELY_PLACES = 3;

/** All that Save will file, wrapped so that none of it is hidden, and then what one tap would add. */
export function FilingChips({ session }: { session: CaptureSession }): ReactNode {
  const {
    state: { draft, preset },
    reader,
    file,
  } = session;
  const today = useToday();
  const likelyPlaces = useLive('listLikelyPlaces', LIKELY_PLACES).data;
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const filing = filingOf(draft);
  const found = useMemo(() => offerFacts(draft, preset, reader), [draft, preset, reader]);
  const likely = (filing.places.length > 0 ? [] : (likelyPlaces ?? []))
    .map((place): Fact => ({ kind: 'place', ...place }))
    .filter((place) => !found.some((fact) => keyOf(fact) === keyOf(place)));
  const take = (fact: Fact): void => file({ type: 'factTaken', fact });

  const offer = (fact: Fact): ReactNode => (
    <Chip
      key={keyOf(fact)}
      isOffer
      icon="add"
      label={fact.kind === 'place' && fact.id === null ? `Add ${fact.name}` : showFact(fact, today)}
      aria-label={`Add ${showFact(fact, today)}`}
      onPress={() => take(fact)}
    />
  );
  const day = (
    <Chip
      isOffer={filing.day === today}
      icon="calendar-outline"
      label={showDay(filing.day, today)}
      aria-label={`Day met: ${showDay(filing.day, today)}`}
      onPress={() => setIsChoosingDay(true)}
    />
  );

  return (
    <Chips>
      {chipsOf(filing).map((fact) => (
        <RemovableChip
          key={keyOf(fact)}
          icon={ICONS[fact.kind]}
          label={showFact(fact, today)}
          onRemove={() => file({ type: 'factLeftOut', fact })}
        />
      ))}
      {filing.day !== today && day}
      {found.map(offer)}
      <ScrollView
        horizontal
        role="group"
        aria-label="More to file"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.offers}
        contentContainerStyle={styles.offersContent}
      >
        <ChoosePlace
          label="Place"
          onOpen={session.dictation.release}
          onPick={(place) => take({ kind: 'place', ...place })}
        />
        {likely.map(offer)}
        {filing.day === today && day}
      </ScrollView>
      {isChoosingDay && (
        <DaySheet
          day={filing.day}
          onPick={(picked) => take({ kind: 'day', day: picked })}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </Chips>
  );
}

const styles = StyleSheet.create({
  // Shares the last line of chips when that has room for one more, and runs to the sheet's edge.
  offers: { flexGrow: 1, flexBasis: 120, marginRight: -space.margin },
  offersContent: { gap: 6, paddingRight: space.margin },
});
