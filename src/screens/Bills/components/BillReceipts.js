import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row, SectionHeader, Touchable } from '../../../components/common';
import { ImageViewer } from '../../../components/media/ImageViewer';
import { MediaImage } from '../../../components/media/MediaImage';
import { radius } from '../../../constants/spacing';

export const BillReceipts = ({ urls }) => {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <>
      <SectionHeader title="Receipt" />
      <Row gap="sm" wrap>
        {urls.map((url, index) => (
          <Touchable
            key={url}
            label={`Receipt photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
          >
            <MediaImage url={url} size="thumbnail" style={styles.image} />
          </Touchable>
        ))}
      </Row>
      <ImageViewer
        visible={openIndex !== null}
        title="Receipt"
        urls={urls}
        initialIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  image: { width: 96, height: 128, borderRadius: radius.field },
});
