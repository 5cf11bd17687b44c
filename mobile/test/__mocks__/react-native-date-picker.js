export default 'DatePicker';
