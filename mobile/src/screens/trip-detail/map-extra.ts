export * from '../../components/trips/map-extra';
