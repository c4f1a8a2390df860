import {t} from './index';

export const formatNumber = value => t('common.number', {value});

export const formatPercent = percent => t('common.percent', {percent});

/** Returns `count` as a whole percent of `totalCount`, or a dash if that is 0. */
export const formatShare = (count, totalCount) =>
  totalCount === 0
    ? t('common.noValue')
    : formatPercent(Math.round((count * 100) / totalCount));
