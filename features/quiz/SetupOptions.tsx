import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Hairline } from '@/components/ui/Hairline';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { counted } from '@/domain/plural';
import { CATEGORIES } from '@/domain/protocol/model';
import { QUIZ_LENGTH } from '@/domain/study/quizPlan';
import { applySetupFilter, NO_FILTER, toggled, type SetupFilter } from '@/domain/study/setupFilter';
import { WEAK_BELOW_PERCENT } from '@/domain/study/weakness';
import type { Standing } from '@/repositories/standings';

interface SetupOptionsProps {
  sections: Standing[];
  filter: SetupFilter;
  onFilter: (filter: SetupFilter) => void;
  count: number;
  onCount: (count: number) => void;
}

export function SetupOptions({
  sections,
  filter,
  onFilter,
  count,
  onCount,
}: SetupOptionsProps): ReactElement {
  const weak = applySetupFilter(sections, { ...NO_FILTER, weakOnly: true }).offered.length;
  const present = CATEGORIES.filter((category) => sections.some((section) => section.category === category));
  return (
    <Panel>
      <Stepper
        label="Questions"
        value={count}
        min={QUIZ_LENGTH.min}
        max={QUIZ_LENGTH.max}
        step={5}
        onChange={onCount}
      />
      <Hairline />
      <ToggleRow
        label="Weak areas only"
        detail={`${counted(weak, 'section')} below ${WEAK_BELOW_PERCENT}%`}
        value={filter.weakOnly}
        onChange={(weakOnly) => onFilter({ ...filter, weakOnly })}
      />
      <Hairline />
      <AppText kind="strong">Categories</AppText>
      <Row wrap role="group" aria-label="Categories">
        <ToggleChip
          label="All"
          selected={filter.categories.length === 0}
          onPress={() => onFilter({ ...filter, categories: [] })}
        />
        {present.map((category) => (
          <ToggleChip
            key={category}
            label={category}
            selected={filter.categories.includes(category)}
            onPress={() => onFilter({ ...filter, categories: toggled(filter.categories, category) })}
          />
        ))}
      </Row>
    </Panel>
  );
}
