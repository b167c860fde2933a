young:
  titles: ["{hero} and the Snail Shell", "{hero} Shows and Tells", "What’s in {hero}’s Box?"]
  slots: { adult: Mr. Castillo, feeling: nervousness, trouble: show-and-tell, thought: There are too many eyes, step: tell just one person }
  recap:
    premise: "{hero}’s show-and-tell day was coming, with all those eyes."
    outcome: "On the day, {hero} spoke to one friend’s face, and everyone heard."
    role: "{their} teacher"
    slots: { step: talk to just one face }
  problem:
    scene: { room: classroom, pose: hold, mood: worried, prop: box }
    simple: |
      {hero} had a snail shell for show-and-tell.
      “You’re up!” said {their} teacher, {adult}.
      The whole class turned to look.
      + That was a lot of eyes.
    rich: |
      {hero} had found a snail shell with a perfect brown swirl.
      {they} brought it for show-and-tell, in a box lined with a sock.
      + {they} knew three things about snails, and one of them was amazing.
      “Come on up to the sharing chair,” said {their} teacher, {adult}.
      From the rug, the class had always looked a normal size.
      + It was mostly the backs of people’s heads.
      From the chair, it was all eyes.
  setback:
    scene: { room: classroom, pose: sit, mood: worried, prop: box }
    simple: |
      {hero} said it all into {their} shirt.
      “We can’t hear!” called a girl named Bea.
      {hero} hid the shell back in its box.
      + {they} wished for a shell too.
    rich: |
      {hero} tucked in {their} chin and said it all very fast, into {their} shirt.
      The shirt learned a lot about snails.
      “We can’t hear you!” called a girl named Bea.
      + She did not mean it badly, but she had a voice like a tuba.
      Everyone scooted closer, which brought the eyes closer too.
      + {hero} could see now why a snail would carry a place to hide.
      {they} snapped the lid back on the box.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad, prop: box }
    simple: |
      {hero}’s voice curled up deep inside.
      “{thought},” {they} thought.
      + {their} heart went tap, tap, tap.
    rich: |
      {hero}’s voice had curled up somewhere deep inside {them}.
      {their} heart tapped so hard that the shell rattled in the box.
      + At home, that same voice could be heard from the bathtub with the door shut.
      “{thought},” {they} thought.
      + Everybody had two, and that really added up.
      Now no one would ever know the amazing thing.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: box }
    simple: |
      {hero} picked just one face, way in back.
      It was Ansel, who liked bugs.
      “Snails have teeth, Ansel,” {they} said.
      + “They have lots and lots.”
    rich: |
      {hero} could not talk to a whole class, but {they} could talk to one person.
      Way in the back sat Ansel, who always moved worms off the path.
      {they} opened the box and looked at Ansel and no one else.
      + To get all the way to Ansel, the words would have to be fairly big.
      “Ansel, a snail has thousands of teeth,” {they} said.
      + It came out wobbly, like a wagon with a bad wheel.
      On its way to Ansel, it went past all the other ears too.
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: box }
    simple: |
      “Teeth?” yelled the class.
      {hero} forgot the rest, but that was fine.
      + {adult} passed the shell around.
      Bea asked how a snail would brush.
    rich: |
      “Teeth?” said Ansel, and so did half of the class.
      {hero} forgot the other two things, so that was the whole talk.
      {their} heart was still tapping when {they} got back to the rug.
      + {adult} sent the shell around the circle, riding on its sock.
      But now all of the eyes were busy peering into the shell.
      + One boy held it to his ear and said that he could hear chewing.
      Bea leaned over and asked, “How does he brush them all?”
older:
  titles: ["{hero} and the Shuffled Cards", "Three Minutes for {hero}", "{hero} and the Molasses Flood"]
  slots: { adult: Ms. Whitlock, feeling: nervousness, trouble: the history talk, thought: They can all see me shaking, step: start with the best part }
  recap:
    premise: "{hero} had to give a history talk on Friday, in front of the whole class."
    outcome: "On Friday, {hero} opened with the best part, shaky hands and all, and people leaned in."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      {hero} had to give a talk on a syrup flood.
      {they} had each word on cards.
      “You’re next,” said {their} teacher, {adult}.
      + The cards were damp by now.
    rich: |
      {hero}’s history talk was on the day a wave of molasses hit Boston.
      It was a great topic, and {they} would have loved to hear someone else present it.
      {they} had copied every word onto fourteen note cards.
      + Card one began, “Hello, my name is,” in case that slipped {their} mind.
      “One more speaker, and then it’s you,” said {their} teacher, {adult}.
      + The boy at the front was explaining canals as if he did it for a living.
      {hero}’s hands had begun to shake.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised, prop: letter }
    simple: |
      {hero} flipped through the cards too fast.
      The stack shot all over the floor.
      None of them had numbers.
      + The talk before {theirs} was almost done.
    rich: |
      {hero} tried to cram in one more run, flipping faster and faster.
      The stack bent, sprang and sprayed across the floor.
      A girl handed back three cards, one with a shoe print on it.
      + Another had gone under the radiator, where it would be found by future historians.
      It had not crossed {hero}’s mind to number them.
      + The one on top now began with the word “Secondly.”
      Up front, the talk before {theirs} was drawing to a close.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      Heat crept up {hero}’s neck.
      “{thought},” {they} thought.
      + {their} throat felt as thin as a straw.
    rich: |
      Heat crept up {hero}’s neck, and {their} throat shrank to the width of a straw.
      Even the cards were trembling, in a way that {they} could hear.
      + {they} wondered how sick a person had to look to be sent to the nurse.
      “{thought},” {they} thought.
      + Three minutes was nothing when it was a song, but this would be the other kind.
      The front of the room looked as bright and bare as a stage.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      {hero} left the cards on the desk.
      {they} began with the part {they} liked best.
      “Think of syrup as high as this school.”
      + A boy in back sat up.
    rich: |
      {hero} had told this story at dinner with no cards at all.
      That time, {they} had just started with the best part.
      {they} left the stack behind and took hold of the table up front.
      + It gave {their} hands somewhere to do their shaking in private.
      “Picture a wave of syrup as tall as this school,” {they} said.
      + {their} voice cracked on “syrup,” and {they} let it.
      A boy in the back row took his head off his arms.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      {hero} left out the date and said “um” a lot.
      But the class had five questions.
      + {adult} had one too.
      “How were you so calm?” asked the next speaker.
    rich: |
      {hero} went too fast, said “um” a lot and left out the year.
      {adult} had to ask for it, and took off one point.
      But three hands were up, and all of them wanted to know about the cleanup.
      + {they} explained that the harbor stayed brown until summer.
      Back at {their} desk, {they} could still feel {their} pulse in {their} teeth.
      + It had been the longest three minutes of the year, and they were over.
      “How were you so calm?” whispered the next speaker, so {hero} held up a shaking hand.
report:
  summaries:
    - "We read a story in which {hero} had something good to say during {trouble} but froze at the thought of being watched. {hero} found one way in and spoke while still nervous."
    - "In today’s story, {hero} got through {trouble} with a wobbly voice. It was not perfect, and the class turned out to be more interested in the topic than in the wobble."
  questions:
    - "In the story, what do you think the class noticed most?"
    - "What could you talk about for a whole minute without any notes?"
    - "Whose face would you pick to look at if you had to speak to the class?"
    - "What do you think about someone when you see that they are nervous?"
  tips:
    - "Before a talk, let {hero} practice only the first sentence until it is easy, first to a pet or a toy and then to one person."
    - "Offer small chances to speak up with you nearby, such as ordering food or asking a librarian a question, and leave a few seconds before you help."
