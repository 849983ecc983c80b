import { Fragment, useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../Button.js';
import { Divider } from '../Layout.js';

const STEP = 50;

/** The `first` few of a list inside a scrolling screen, and a button for more. */
export const ShowMore = ({ items, first, isDivided, renderItem }) => {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  const hidden = items.length - count;
  return (
    <>
      {items.slice(0, count).map((item, index) => (
        <Fragment key={item.id}>
          {isDivided && index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {hidden > 0 && (
        <Button
          small
          kind="plain"
          icon="chevron-down"
          title={t('common.showMore', { number: Math.min(hidden, STEP) })}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </>
  );
};
