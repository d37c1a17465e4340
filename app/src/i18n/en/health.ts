export default {
  title: 'Health',
  sections: 'Health sections',
  section: { now: 'Now', medicines: 'Medicines', teeth: 'Teeth', photos: 'Photos' },
};
