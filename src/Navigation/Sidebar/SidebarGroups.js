import { Fragment } from 'react';
import { View } from 'react-native';
import { Column, Divider } from '../../Controls/Layout.js';

/** Renders the `groups` that have items, with a divider between them. */
export const SidebarGroups = ({ groups, renderItem }) => (
  <Column gap={4}>
    {groups
      .filter(group => group.length > 0)
      .map((group, index) => (
        <Fragment key={group[0].name}>
          {index > 0 && <Divider />}
          <View>{group.map(renderItem)}</View>
        </Fragment>
      ))}
  </Column>
);
