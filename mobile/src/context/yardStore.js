import { create } from 'zustand';

export const useYardChoice = create(() => ({ yardId: null }));

export const chooseYard = (yardId) => useYardChoice.setState({ yardId });
