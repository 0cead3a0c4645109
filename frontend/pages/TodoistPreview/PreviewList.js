import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';

const PAGE_SIZE = 25;

/** A card of rows that shows PAGE_SIZE more at each request, so that a long file opens at once. */
export function PreviewList({ items, renderRow }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>{items.slice(0, shownCount).map(renderRow)}</ListCard>
      {items.length > shownCount && (
        <Button
          variant="link"
          label={t('todoist.showMore', { count: items.length - shownCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
