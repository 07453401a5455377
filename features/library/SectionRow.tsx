import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { TickBox } from '@/components/ui/TickBox';
import { describePages } from '@/domain/library/pageRanges';
import { counted } from '@/domain/plural';
import type { Section } from '@/domain/protocol/model';
import { corner, space, themedStyles, usePalette } from '@/theme';

import { openSection } from './links';

interface SectionRowProps {
  section: Section;
  questions: number;
  selected: boolean;
  onSelect: (ids: string[], selected: boolean) => void;
}

/** The box selects it for study. The rest of the row opens it for reading. */
export const SectionRow = memo(function SectionRow(props: SectionRowProps): ReactElement {
  const { section, questions, selected, onSelect } = props;
  const styles = useStyles();
  const palette = usePalette();
  const stock = section.excluded ? 'Left out of study' : questions > 0 && counted(questions, 'question');
  const detail = [describePages(section.startPage, section.endPage), stock].filter(Boolean).join(' · ');
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {section.excluded ? (
        <View aria-hidden style={styles.target}>
          <EyeOff size={20} color={palette.quiet} />
        </View>
      ) : (
        <Tappable
          role="checkbox"
          aria-checked={selected}
          aria-label={`Select ${section.title}`}
          onPress={() => onSelect([section.id], !selected)}
          style={styles.target}
        >
          <TickBox ticked={selected} />
        </Tappable>
      )}
      <Tappable onPress={() => openSection(section.id)} style={styles.link}>
        <View style={styles.words}>
          <AppText kind="strong" ink={section.excluded ? 'quiet' : 'text'}>
            {section.title}
          </AppText>
          <AppText kind="detail" ink={selected ? 'secondary' : 'quiet'}>
            {detail}
          </AppText>
        </View>
        <ChevronRight size={20} color={palette.quiet} />
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      borderRadius: corner.choice,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    selected: { borderColor: palette.brandText, backgroundColor: palette.selected },
    target: { width: 52, alignItems: 'center', justifyContent: 'center' },
    link: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingVertical: 10,
      paddingRight: space.md,
    },
    words: { flex: 1 },
  }),
);
