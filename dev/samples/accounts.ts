export const SAMPLE_ACCOUNTS = {
  owner: {email: 'owner@example.com', name: 'Sample Owner', phone: '+352621123456'},
  expert: {email: 'expert@example.com', name: 'Sample Expert', phone: '+352621123457'},
  colleague: {email: 'colleague@example.com', name: 'Sample Colleague', phone: '+352621123458'},
};

export const SAMPLE_EXPERT_EMAILS = [SAMPLE_ACCOUNTS.expert.email, SAMPLE_ACCOUNTS.colleague.email];
