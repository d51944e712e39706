import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { STATS } from '@assets/copy/stats'
import { AppText } from '@components/AppText'
import { GAP } from '@constants/layout'
import type { ItemDef } from '@modules/story'

interface ItemListProps {
  label: string
  items: ItemDef[]
}

export function ItemList({ label, items }: ItemListProps): ReactElement {
  const names = items.map((item) => item.label[0].toUpperCase() + item.label.slice(1))
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View role="list" aria-label={label} style={styles.list}>
        {(names.length > 0 ? names : [STATS.none]).map((name) => (
          <View key={name} role="listitem">
            <AppText
              variant="label"
              color={names.length > 0 ? 'text' : 'quiet'}
              style={styles.item}
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  label: { minWidth: 96 },
  list: { flex: 1, gap: 4 },
  item: { textAlign: 'right' },
})
