young:
  titles: ["{hero} and the Hug in the Mail", "How Many More Sleeps?", "{hero}’s Paper Arms"]
  slots: { adult: Mr. Ibarra, feeling: sadness, trouble: missing Auntie Mae, thought: She will forget about me, step: send a paper hug }
  recap:
    premise: "Auntie Mae, who {hero} loved, had to be far away."
    outcome: "{hero} traced {their} arms on paper and mailed Auntie Mae a hug."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero}’s Auntie Mae had to be far away.
      So she could not see {hero}’s big news.
      “A loose tooth!” said {their} teacher, {adult}.
      + Auntie Mae would have given {hero} such a hug.
    rich: |
      Auntie Mae gave the kind of hugs that made {hero} say oof.
      But she had to be far away now, for more sleeps than {hero} could count.
      + It was for grown-up reasons, and not because of anything {they} had done.
      This morning {hero} had found {their} very first loose tooth.
      “What big news!” said {their} teacher, {adult}.
      But the one person who needed to wiggle it was not there.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      {hero} would not smile or eat {their} snack.
      The tooth had to wait for Auntie Mae.
      But it just got more loose.
      + And {they} got more sad.
    rich: |
      {hero} decided that nothing good could happen until Auntie Mae got back.
      {they} kept {their} mouth shut tight, so that the tooth would have to wait.
      {they} said no to a cracker and did not sing the weather song.
      + When a boy did something funny with his sock, {they} looked the other way.
      But {their} tongue checked, and the tooth was looser than before.
      Things were going to keep on happening without her.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} ached where the hug should go.
      “{thought},” {they} thought.
      + Far away was so far.
    rich: |
      {hero} ached all around the middle, right where the hug should go.
      {they} tried to do it {themself}, but {their} arms were the wrong ones.
      + By the time she came home, {hero} might have all different teeth.
      “{thought},” {they} thought.
      On the class globe, far away was only as long as a crayon.
      + {they} could not see why it had to take so long.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: crayons }
    simple: |
      “Can you mail a hug?” asked {hero}.
      {adult} traced {hero}’s arms on paper.
      {hero} drew the tooth on it, too.
      + It folded up just right.
    rich: |
      {hero} saw the big roll of paper and asked, “Can a hug go in the mail?”
      “I don’t see why not,” said {adult}.
      {hero} spread {their} arms out wide, and {adult} traced all the way around them.
      {they} drew a face in the middle, with an arrow to the tooth.
      + Then {they} squeezed the paper hard, to fill it up.
      {adult} found an envelope and asked at home how to send it.
  resolution:
    scene: { room: living_room, pose: hold, mood: happy, prop: letter }
    simple: |
      The tooth fell out, and Auntie Mae was still away.
      Then {hero} got some mail.
      + “I think of you each day,” it said.
      It was a paper hug from Auntie Mae!
    rich: |
      The tooth came out in a bagel, and Auntie Mae was still far away.
      {hero} still missed her, but {they} sang the weather song again.
      It was a long time before a fat envelope came.
      Inside were two paper arms, and the words, “I think of you every day.”
      + They were so long that they went around {them} nearly twice.
      {they} pulled them good and tight and said, “Oof.”
older:
  titles: ["{hero} and the Ten-Minute Call", "Nothing Much", "{hero} Saves the Small Stuff"]
  slots: { adult: Grandpa Luis, feeling: loneliness, trouble: missing Marco, thought: We’re turning into strangers, step: write down the small things }
  recap:
    premise: "Marco, who had helped raise {hero}, was far away, with just one call a week."
    outcome: "{hero} saved up a list of small things, and the next call felt like old times."
  problem:
    scene: { room: kitchen, pose: sit, mood: worried }
    simple: |
      Marco had helped raise {hero}, and now he was away.
      They got one short call a week.
      “It’s him,” said {adult}, with the phone.
      + {hero} had waited for days.
    rich: |
      Marco had helped raise {hero}, and he had been away since the summer.
      No one could say for sure when he would be back.
      They used to talk while doing dishes, about nothing, for ages.
      + Now they got ten minutes on Sundays, with an echo on the line.
      {hero} looked forward to it all week long.
      “It’s him,” said {adult}, holding out the phone.
  setback:
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      “What’s new?” asked Marco.
      “Not much,” said {hero}, and then time was up.
      The whole call was gone.
      + The next was a week off.
    rich: |
      “So, what’s new?” asked Marco.
      Nothing seemed big enough to spend the minutes on.
      “Not much,” said {hero}, and then, “You’d know if you were here.”
      + The echo made {them} listen to it a second time.
      There was a long gap, and some talk about weather, and the time ran out.
      {they} sat holding the phone, with seven days to go.
  low_point:
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      {hero} felt mad and sad at once.
      “{thought},” {they} thought.
      + His chair had mail piled on it.
    rich: |
      {hero}’s chest was tight, and {they} could not tell if it was sad or mad.
      {they} knew that it was not Marco’s wish to miss all of this.
      + Knowing that did not seem to make any difference.
      “{thought},” {they} thought.
      {hero} had grown an inch that he had never seen.
      + People had started to leave the mail on his chair.
  attempt:
    scene: { room: kitchen, pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} missed telling Marco small things.
      {they} stuck a pad by the sink.
      All week, {they} wrote down tiny things.
      + {adult} washed while {they} wrote.
    rich: |
      It came to {hero} that the two of them had never talked about news.
      They had talked about small, dumb things, and those did not keep until Sunday.
      So {they} taped a card above the sink and wrote, “squirrel with whole pizza slice.”
      “You can be mad and miss him, too,” said {adult}, picking up a towel.
      + “I’m no Marco, but I’m here every night, and I can dry.”
      By the weekend, the card was full on both sides.
  resolution:
    scene: { room: kitchen, pose: hold, mood: happy, prop: letter }
    simple: |
      On the next call, {hero} read the list.
      Marco laughed his real laugh.
      + It still hurt to hang up.
      “I’ll start a list, too,” he said.
    rich: |
      “Sorry about last week, and I have nineteen items,” said {hero}.
      Marco laughed his real laugh, and wanted to know what was on the pizza.
      They only got as far as number six, and hanging up hurt as much as ever.
      + There was still no date to circle on the calendar.
      But the Sunday after that, {they} heard paper rustle on the far end.
      “Number one,” said Marco, “there’s a man here who irons his socks.”
report:
  summaries:
    - "We read a story in which a made-up person whom {hero} loved was far away. The person did not come home by the end, but {hero} invented a way to stay close."
    - "In today’s story, {hero} was sad about {trouble}, a made-up loved one who had to be away. With an adult’s support, {hero} found a way to share everyday life across the distance."
  questions:
    - "How did {hero} stay close to someone far away in the story?"
    - "Is there someone you wish you could see more? When do you miss them most?"
    - "What small thing from this week would you like to tell them?"
    - "Is it all right to have fun while you are missing someone?"
  tips:
    - "When someone is away, give a simple, true reason and say that it is not the child’s doing. Promise a return date only if it is certain."
    - "Keep a box or a list where {hero} can save drawings and small news for someone far away. It helps even when calls or letters are not possible."
