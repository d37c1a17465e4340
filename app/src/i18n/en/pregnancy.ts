export default { title: 'Your pregnancy' };
