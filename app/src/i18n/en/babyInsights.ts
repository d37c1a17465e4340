export default { range: 'Time range' };
