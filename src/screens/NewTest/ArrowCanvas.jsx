import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AnnotatedPhoto } from '../../components/photos/AnnotatedPhoto';
import { createArrow } from '../../domain/arrows';

export function ArrowCanvas({ photo, size, colour, onDraw }) {
  const startPoint = useRef(null);
  const [draggedArrow, setDraggedArrow] = useState(null);
  const createArrowTo = end =>
    createArrow({ start: startPoint.current, end, size, colour });

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      startPoint.current = { x, y };
    })
    .onUpdate(point => setDraggedArrow(createArrowTo(point)))
    .onEnd(point => {
      const arrow = createArrowTo(point);
      if (arrow) {
        onDraw(arrow);
      }
    })
    .onFinalize(() => setDraggedArrow(null));

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <AnnotatedPhoto
          photo={{
            ...photo,
            arrows: draggedArrow
              ? [...photo.arrows, draggedArrow]
              : photo.arrows,
          }}
          size={size}
        />
      </View>
    </GestureDetector>
  );
}
