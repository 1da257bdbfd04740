export * from '../../components/trips/segment-props';
