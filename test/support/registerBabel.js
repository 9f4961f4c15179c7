// Lets Node run the app's ES modules outside Jest.
require('@babel/register');
