import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DIRECTORY_URL, selectCrisisResources } from '../../domain/crisisResources';
import { useDialer } from '../../hooks/useDialer';
import { useRegionSettings } from '../../hooks/useRegionSettings';
import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { Collapsible } from '../Collapsible';
import { ListRow } from '../ListRow';
import { CopyModal } from '../modals/CopyModal';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { RegionModal, getRegionName } from './RegionModal';

function CrisisLineList({ lines, dialer }) {
  const { t } = useTranslation();

  function describeLine({ displayNumber, keyword, hours, note }) {
    const destination = keyword
      ? t('support.keywordToNumber', { keyword, number: displayNumber })
      : displayNumber;
    const summary = [destination, hours === '24/7' ? t('support.anyTime') : hours]
      .filter(Boolean)
      .join(' · ');
    return note ? `${summary}\n${note}` : summary;
  }

  return (
    <ListCard>
      {lines.map((line) => (
        <ListRow
          key={line.id}
          title={line.name}
          subtitle={describeLine(line)}
          trailing={
            <Button
              variant="tonal"
              tone="Stop"
              isSmall
              icon={line.action === 'call' ? 'phone' : 'message'}
              label={t(`support.${line.action}`)}
              aria-label={t(`support.${line.action}Label`, { name: line.name, number: line.displayNumber })}
              onPress={() => (line.action === 'call' ? dialer.startCall(line) : dialer.composeText(line))}
            />
          }
        />
      ))}
    </ListCard>
  );
}

/** The bundled crisis lines of the current region, with those for identityTags first. */
export function CrisisLines({ identityTags }) {
  const { t } = useTranslation();
  const { region } = useRegionSettings();
  const dialer = useDialer();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const { lines, domesticViolenceLines } = selectCrisisResources(region, identityTags);
  const regionName = getRegionName(region, t);

  return (
    <>
      <SectionHeader
        title={t('support.crisisLines')}
        action={{
          label: regionName,
          'aria-label': t('support.changeRegion', { region: regionName }),
          onPress: () => setIsChoosingRegion(true),
        }}
      />
      {lines.length > 0 ? (
        <CrisisLineList lines={lines} dialer={dialer} />
      ) : (
        <Card>
          <Text variant="bodyStrong">{t('support.directoryTitle')}</Text>
          <Text>{t('support.directoryMessage')}</Text>
          <Button
            variant="tonal"
            tone="Stop"
            icon="earth"
            label={t('support.directoryAction')}
            onPress={() => dialer.openUrl(DIRECTORY_URL)}
          />
        </Card>
      )}
      {domesticViolenceLines.length > 0 && (
        <Collapsible icon="shield-home-outline" tone="Stop" title={t('support.domesticViolence')}>
          <CrisisLineList lines={domesticViolenceLines} dialer={dialer} />
        </Collapsible>
      )}
      <RegionModal visible={isChoosingRegion} onClose={() => setIsChoosingRegion(false)} />
      <CopyModal fallback={dialer.fallback} onClose={dialer.closeFallback} />
    </>
  );
}
