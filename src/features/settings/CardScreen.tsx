import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Announcement } from '@/components/Announcement';
import { Card } from '@/components/Card';
import { AS_TYPED, FormField } from '@/components/Field';
import { InnerHeader } from '@/components/Header';
import { Found, Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { cardForm } from '@/domain/limits';
import type { MyCard } from '@/domain/model';
import { toVCard } from '@/domain/vcard';
import { STORE_URL } from '@/services/storeLink';
import { useNotebook } from '@/state/NotebookProvider';
import { useShowToast } from '@/state/toasts';
import { useAutosave } from '@/state/useAutosave';
import { useLive } from '@/state/useLive';
import { colour, corner, space } from '@/theme/tokens';

const LARGEST_CODE = 280;
const QUIET_ZONE = 24;

function Code({ card }: { card: MyCard }): ReactNode {
  const side = Math.min(LARGEST_CODE, useWindowDimensions().width - 2 * (space.margin + space.lg));
  // The space is kept either way, so the fields below stay still at the first letter.
  return (
    <Card style={styles.centred}>
      <View style={[styles.frame, { width: side, height: side }]}>
        {card.name === '' ? (
          <Text face="cardTitle" centred>
            Add your name to make a card.
          </Text>
        ) : (
          <View accessible role="img" aria-label={`QR code of the card for ${card.name}`}>
            {/* The fields' limits keep a card well within what a code can hold. */}
            <QRCode value={toVCard(card, STORE_URL)} size={side} quietZone={QUIET_ZONE} ecl="M" />
          </View>
        )}
      </View>
      <Text face="caption" tone="textSoft" centred selectable style={styles.link}>
        Get the app: {STORE_URL}
      </Text>
    </Card>
  );
}

function CardEditor({ stored }: { stored: MyCard }): ReactNode {
  const notebook = useNotebook();
  const showToast = useShowToast();
  const { control } = useForm({ defaultValues: stored, mode: 'onChange', resolver: zodResolver(cardForm) });
  const autosave = useAutosave(notebook.saveCard, (_card, message) => showToast({ message, isError: true }));

  // A field that is wrong for now keeps its stored value, and holds up no other.
  const typed = useWatch({ control });
  const valid = (field: keyof MyCard): string =>
    cardForm.shape[field].safeParse(typed[field]).data ?? stored[field];
  const card = { name: valid('name'), phone: valid('phone'), email: valid('email') };
  const keep = useEffectEvent(() => autosave.change(card));
  const hasBeenEdited = useRef(false);
  useEffect(() => {
    if (hasBeenEdited.current) keep();
    hasBeenEdited.current = true;
  }, [card.name, card.phone, card.email]);

  return (
    <Page>
      <InnerHeader label="Share" title="My card" />
      <Code card={card} />
      <Card>
        <FormField {...AS_TYPED} control={control} name="name" label="Your name" />
        <FormField control={control} name="phone" label="Phone" inputMode="tel" />
        <FormField
          {...AS_TYPED}
          control={control}
          name="email"
          label="Email (optional)"
          inputMode="email"
          autoCapitalize="none"
        />
        <Announcement message={autosave.problem} isError />
      </Card>
    </Page>
  );
}

export function CardScreen(): ReactNode {
  return (
    <Found live={useLive('getCard')} what="card">
      {(card) => <CardEditor stored={card} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.field,
    backgroundColor: colour.paper,
  },
  link: { maxWidth: '100%' },
});
