import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { formatCount } from '../../format/counts';
import { LOG_LEVELS, LOG_SOURCES, type LogLevel, type LogSource } from '../../sql/logs/logSources';
import { LEVEL_COLORS, LEVEL_LABELS, SOURCE_LABELS } from './logText';
import type { LevelCounts } from './logView';

const SOURCE_DESCRIPTIONS: Record<LogSource, string> = {
  api: 'Every request to the project',
  postgres: 'Errors, statements and maintenance',
  auth: 'Sign-ins, sign-ups and mail',
  storage: 'Uploads and downloads',
  functions: 'Invocations and console output',
};

const SOURCE_OPTIONS = LOG_SOURCES.map((source) => ({
  value: source,
  label: SOURCE_LABELS[source],
  description: SOURCE_DESCRIPTIONS[source],
}));

interface LogFilterChipsProps {
  source: LogSource;
  level: LogLevel | null;
  /** A level without a count shows none. */
  levelCounts: Partial<LevelCounts>;
  onSourceChange: (source: LogSource) => void;
  onLevelChange: (level: LogLevel | null) => void;
}

export function LogFilterChips(props: LogFilterChipsProps): ReactElement {
  const { source, level: selectedLevel, levelCounts, onSourceChange, onLevelChange } = props;
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  function renderLevelChip(level: LogLevel): ReactElement {
    const count = levelCounts[level];
    const isSelected = level === selectedLevel;
    const countColor = count === 0 ? 'onSurfaceMuted' : LEVEL_COLORS[level];
    return (
      <Chip
        key={level}
        label={LEVEL_LABELS[level]}
        accessibilityLabel={count === undefined ? LEVEL_LABELS[level] : `${LEVEL_LABELS[level]}: ${count}`}
        isSelected={isSelected}
        onPress={() => onLevelChange(isSelected ? null : level)}
      >
        {count !== undefined && (
          <Text variant="monoSmall" color={isSelected ? 'onPrimary' : countColor}>
            {formatCount(count)}
          </Text>
        )}
      </Chip>
    );
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={SOURCE_LABELS[source]}
          accessibilityLabel={`Source: ${SOURCE_LABELS[source]}`}
          trailingIcon="chevron-down"
          onPress={() => setIsSourceSheetOpen(true)}
        />
        <Chip label="All" isSelected={selectedLevel === null} onPress={() => onLevelChange(null)} />
        {LOG_LEVELS.toReversed().map(renderLevelChip)}
      </ChipRow>
      {isSourceSheetOpen && (
        <OptionSheet
          title="Log source"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={onSourceChange}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </>
  );
}
