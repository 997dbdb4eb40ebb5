import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTextRoom } from '@/theme/textRoom';
import { colour, corner, shadow, size, space } from '@/theme/tokens';
import { Announcement } from './Announcement';
import { RoundButton } from './Button';
import { Layer, LayerToasts } from './layers/Layer';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  /** A line of news under the title. */
  news?: string | null;
  action?: ReactNode;

  onClose(): void;
  /** Closing raises a question, so a swipe leaves the sheet in place. */
  asksToClose?: boolean;
  /** The sheet is a route's whole screen. */
  isRoute?: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Stands above the children, and is the first to scroll out of view when height is short. */
  lead?: ReactNode;
  children: ReactNode;
}

const RISE = 48;
const DISMISS_DISTANCE = 90;
const DISMISS_SPEED = 900;
const OFF_SCREEN = 700;
const SETTLE = { duration: 220, dampingRatio: 1 };

function Panel({ title, news, action, onClose, asksToClose, footer, lead, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isCramped } = useTextRoom();
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(withSpring(0, SETTLE)), [offset]);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const scroll = useRef<ScrollView>(null);
  const leadHeight = useRef(0);
  const passLead = (): void =>
    void (leadHeight.current > 0 && scroll.current?.scrollTo({ y: leadHeight.current, animated: false }));

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_SPEED;
      if (isDismissed && !asksToClose) {
        offset.set(withTiming(OFF_SCREEN, { duration: 160 }, () => scheduleOnRN(onClose)));
        return;
      }
      offset.set(withSpring(0, SETTLE));
      if (isDismissed) scheduleOnRN(onClose);
    });

  return (
    <View style={[styles.stage, { paddingTop: insets.top + space.sm }]}>
      <LayerToasts />
      <Animated.View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, space.md) }, position]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.top}>
            <View style={styles.grip} />
            <View style={styles.header}>
              <View style={styles.heading}>
                <Text role="heading" aria-level={2} face="heading" numberOfLines={2}>
                  {title}
                </Text>
                {!isCramped && <Announcement message={news} />}
              </View>
              {action}
              <RoundButton label="Close" icon="close" onPress={onClose} />
            </View>
            {isCramped && <Announcement message={news} />}
          </View>
        </GestureDetector>
        <ScrollView
          ref={scroll}
          onLayout={passLead}
          onContentSizeChange={passLead}
          keyboardShouldPersistTaps="always"
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {lead !== undefined && (
            <View
              style={styles.lead}
              onLayout={({ nativeEvent }) => {
                leadHeight.current = nativeEvent.layout.height;
                passLead();
              }}
            >
              {lead}
            </View>
          )}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  const { title, onClose, isRoute } = props;
  return (
    <Layer label={title} onDismiss={onClose} isRoute={isRoute}>
      <Panel {...props} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
    backgroundColor: colour.sheet,
    boxShadow: shadow.floating,
  },
  top: { paddingHorizontal: space.margin, paddingTop: 6 },
  grip: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colour.line },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 52 },
  heading: { flex: 1, minWidth: 0 },
  scroll: { flexGrow: 0 },
  lead: { marginBottom: -space.sm },
  body: { gap: space.sm, paddingHorizontal: space.margin, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.margin, paddingTop: space.xs },
});
