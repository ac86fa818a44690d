import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

interface EditMode {
  isEditing: boolean;
  setIsEditing(isEditing: boolean): void;
}

/** Edit mode also ends when the last book is deleted, and on Android's Back. */
export function useEditMode(bookCount: number): EditMode {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && bookCount === 0) setIsEditing(false);

  useEffect(() => {
    if (!isEditing) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsEditing(false);
      return true;
    });
    return () => subscription.remove();
  }, [isEditing]);

  return { isEditing, setIsEditing };
}
