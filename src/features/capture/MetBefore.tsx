import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Strip } from '@/components/Strip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { filingOf } from '@/domain/draft';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import { useLive } from '@/state/useLive';
import type { Acquaintance } from '@/storage/metBefore';
import { useTextRoom } from '@/theme/textRoom';
import { colour, corner, size, space } from '@/theme/tokens';
import type { CaptureSession } from './useCapture';

const PROMPT_WIDTH = 52;
const CARD_WIDTH = 200;

const clueOf = ({ detail, metAt }: Acquaintance): string => [metAt, detail].filter(Boolean).join(' · ');

export function MetBefore({ session: { state, mend, focus } }: { session: CaptureSession }): ReactNode {
  const { name, metAgain } = state.draft;
  const notebook = useNotebook();
  const attempt = useAttempt();
  const typed = metAgain?.typed ?? name;
  const placeId = filingOf(state.draft).places.at(-1)?.id ?? null;
  const matches = useLive('findMetBefore', typed, placeId).data ?? [];
  const chosen: Acquaintance | null =
    metAgain &&
    (matches.find(({ id }) => id === metAgain.id) ?? {
      ...metAgain,
      photoUri: null,
      detail: null,
      metAt: null,
      isNear: false,
    });
  const onToggle = ({ id }: Acquaintance): Promise<void> =>
    attempt(async () => {
      // Before the read, or a quick key would land in the name that is about to be replaced.
      if (!chosen) focus('detail');
      const person = chosen ? null : await notebook.getKnownPerson(id);
      mend({ type: 'metAgain', person }, chosen ? 'name' : 'detail');
    });
  const screen = useTextRoom();
  const room = Math.min(screen.width, size.sheet) - 2 * space.margin;
  const people = chosen ? [chosen] : matches;
  if (typed.trim() === '' || people.length === 0) return null;

  // With several, the next one peeks in from the edge.
  const beside = room - (screen.isCramped ? 0 : PROMPT_WIDTH * screen.scale + space.sm);
  const width = people.length === 1 ? beside : Math.min(beside * 0.85, CARD_WIDTH * screen.scale);
  const [tone, softTone] = chosen ? (['onGraphite', 'onGraphite'] as const) : (['text', 'textSoft'] as const);
  const prompt = (
    <Text face="caption" tone="textSoft" style={!screen.isCramped && { width: PROMPT_WIDTH * screen.scale }}>
      Met before?
    </Text>
  );
  return (
    <View style={screen.isCramped && styles.block}>
      {screen.isCramped && prompt}
      <Strip label="Met before?">
        {!screen.isCramped && prompt}
        {people.map((person) => (
          <Touchable
            key={person.id}
            aria-label={[`Met again: ${person.name}`, person.isNear && 'similar', clueOf(person)]
              .filter(Boolean)
              .join(', ')}
            isOn={chosen !== null}
            onPress={() => onToggle(person)}
            style={[styles.match, { width }, chosen && styles.chosen]}
          >
            {person.photoUri !== null && <PersonAvatar person={person} size={40} />}
            <View style={styles.words}>
              <Text face="button" tone={tone} numberOfLines={1}>
                {person.name}
                {person.isNear && (
                  <Text face="caption" tone={softTone}>
                    {'  '}similar
                  </Text>
                )}
              </Text>
              {!!clueOf(person) && (
                <Text face="caption" tone={softTone} numberOfLines={2}>
                  {clueOf(person)}
                </Text>
              )}
            </View>
            {chosen && <Icon name="checkmark" tone="onGraphite" />}
          </Touchable>
        ))}
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    alignSelf: 'stretch',
    paddingVertical: space.xs,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: colour.line,
    backgroundColor: colour.paper,
  },
  chosen: { backgroundColor: colour.graphite },
  words: { flex: 1 },
});
