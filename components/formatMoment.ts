import dayjs from 'dayjs';

export const formatMoment = (time: number | string) => dayjs(time).format('D MMM YYYY, HH:mm');
