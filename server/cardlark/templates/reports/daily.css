body { margin: 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
h1 { margin: 0; font-size: 24px; line-height: 32px; }
h2 { margin: 0 0 8px; font-size: 18px; }
p { margin: 8px 0 0; }
small { font-size: 13px; font-weight: normal; color: #5b6679; }
.page { padding: 24px 12px; background: #f5f4f1; color: #12203a; font: 15px/21px Helvetica, Arial, sans-serif; word-wrap: break-word; }
.column { max-width: 640px; margin: 0 auto; }
.header { padding: 24px 20px; border-radius: 16px; background: #12203a; color: #ffffff; }
.header p { margin-top: 2px; color: #b4bfd2; }
.tile { margin-top: 12px; padding: 20px; border-radius: 16px; background: #ffffff; }
.total { vertical-align: top; }
.total b { font-size: 26px; line-height: 34px; }
.rows td, .rows th { padding: 8px 0; border-top: 1px solid #eceae5; text-align: left; }
.rows .labels th { border: 0; font-size: 13px; font-weight: normal; color: #5b6679; }
.rows .score { width: 120px; text-align: right; }
.score small { display: inline-block; width: 40px; }
.skill { font-weight: bold; }
.rows .card th { padding-left: 12px; font-weight: normal; }
.time { width: 84px; font-size: 13px; font-weight: normal; color: #5b6679; }
.mark { width: 38px; }
.mark b { display: block; width: 28px; border-radius: 14px; line-height: 28px; text-align: center; background: #ecedf0; color: #4f5b70; }
.correct b { background: #e0f3e8; color: #14693f; }
.incorrect b { background: #fce6ec; color: #a31f45; }
.reinforcementEvent b { background: #fff1cf; color: #7a4b00; }
.abcEvent b { background: #fdebe3; color: #a93714; }
.promotion b { background: #efe8fb; color: #6b42b8; }
.mastery b { background: #14693f; color: #ffffff; }
.mark + td { line-height: 19px; }
.session { font-weight: bold; }
.session b { background: #12203a; color: #ffffff; }
.footer { padding: 8px 20px; text-align: center; }
@media (max-width: 480px) {
  .header, .tile { padding: 16px; }
  .total { display: inline-block; width: 49%; padding: 4px 0; }
  .rows .score { width: 68px; }
  .rows .score + .score { width: 92px; }
  .score small { display: block; width: auto; }
  .time { width: 76px; font-size: 12px; }
}
