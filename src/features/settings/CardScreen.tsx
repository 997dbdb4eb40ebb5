import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Announcement } from '@/components/Announcement';
import { Card } from '@/components/Card';
import { AS_TYPED, FormField } from '@/components/Field';
import { InnerHeader } from '@/components/Header';
import { Found, Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { BLANK_CARD, cardRules, validFields } from '@/domain/card';
import type { MyCard } from '@/domain/model';
import { toVCard } from '@/domain/vcard';
import { deviceRegion } from '@/services/region';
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
  const [rules] = useState(() => cardRules(deviceRegion()));
  const { control, trigger } = useForm({
    defaultValues: stored,
    mode: 'onChange',
    resolver: zodResolver(rules),
  });
  // A restored card can hold a field that the code leaves out.
  useEffect(() => void trigger(), [trigger]);
  const autosave = useAutosave(notebook.saveCard, (_card, message) => showToast({ message, isError: true }));

  const typed = useWatch({ control });
  // A wrong field keeps what it held when it was last left, since the steps of typing are often valid and cut short.
  const [settled, setSettled] = useState(stored);
  const card = validFields(rules, typed, settled);
  const field = { control, onBlur: () => setSettled(card) };
  const keep = useEffectEvent(() => autosave.change(card));
  const hasBeenEdited = useRef(false);
  useEffect(() => {
    if (hasBeenEdited.current) keep();
    hasBeenEdited.current = true;
  }, [card.name, card.phone, card.email]);

  return (
    <Page>
      <InnerHeader label="Share" title="My card" />
      <Code card={validFields(rules, typed, BLANK_CARD)} />
      <Card>
        <FormField {...AS_TYPED} {...field} name="name" label="Your name" />
        <FormField {...field} name="phone" label="Phone" inputMode="tel" />
        <FormField
          {...AS_TYPED}
          {...field}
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
