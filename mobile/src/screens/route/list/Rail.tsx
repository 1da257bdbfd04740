export * from '../../../components/trips/Rail';
