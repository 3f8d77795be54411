import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const BRIEF_MS = 3500;
const LONG_MS = 8000;

export const useToastStore = create(() => ({ current: null }));

let timer;

function hide() {
  clearTimeout(timer);
  useToastStore.setState({ current: null });
}

const showIn =
  (tone, icon) =>
  (content, { detail, action } = {}) => {
    const message = content?.message ?? content;
    clearTimeout(timer);
    timer = setTimeout(hide, action || tone === 'red' || tone === 'amber' ? LONG_MS : BRIEF_MS);
    useToastStore.setState({ current: { tone, icon, message, detail, action } });
    AccessibilityInfo.announceForAccessibility(message);
  };

export const toast = {
  success: showIn('green', 'checkmark-circle'),
  info: showIn('sky', 'information-circle'),
  warning: showIn('amber', 'warning'),
  error: showIn('red', 'alert-circle'),
  hide,
};
