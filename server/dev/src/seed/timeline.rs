//! Posts about every club, with photos and comments, over the last few days.

use chrono::TimeDelta;
use tonaseki::timeline::{NewComment, NewPost, save_comment, save_post};

use super::{SeedUsers, store_scene};
use crate::DevState;

struct SamplePost {
    club_id: i16,
    scene_index: Option<usize>,
    body: &'static str,
    comments: &'static [&'static str],
}

const fn build_sample(
    club_id: i16,
    scene_index: Option<usize>,
    body: &'static str,
    comments: &'static [&'static str],
) -> SamplePost {
    SamplePost {
        club_id,
        scene_index,
        body,
        comments,
    }
}

/// The post of [`SAMPLE_POSTS`] that the demo user wrote.
const DEMO_POST_INDEX: usize = 4;

/// Newest first.
#[rustfmt::skip]
const SAMPLE_POSTS: &[SamplePost] = &[
    build_sample(4, Some(0), "今季初現地！ナイターの空がきれいすぎる", &["最高の眺めですね！", "花火の日だったんですね。うらやましい🎆", "私も来週行きます。夜はまだ冷えますか？", "上着は必須です。7回あたりから急に寒くなります", "この席、どのあたりですか？"]),
    build_sample(2, None, "札幌の虎党です。交流戦をいっしょに観られる方、近くにいませんか？", &["小樽にいます！ぜひ🐯", "遠征で行く予定です。ビジター席ですか？", "道内にも意外といますよね"]),
    build_sample(3, None, "9回裏2アウトからの逆転サヨナラ。声が出ません。\nとなりの席の知らない方とハイタッチしました🙌", &["テレビの前で叫びました", "これだから現地はやめられない"]),
    build_sample(7, Some(4), "球場めし、今日の先発はたこ焼きとビール。中継ぎは唐揚げの予定です🍺", &["抑えはソフトクリームでお願いします", "完璧な継投ですね", "おなかすいてきた…"]),
    build_sample(2, Some(5), "ラッキーセブンの風船、何度見ても鳥肌が立ちます。次はだれかといっしょに飛ばしたい！", &["ぜひごいっしょしたいです！", "ふくらませるタイミング、いつも早すぎて割っちゃいます😂", "きれいに撮れてますね"]),
    build_sample(8, None, "来月はじめて観戦します。初心者は内野と外野、どちらがおすすめですか？", &["ゆっくり観るなら内野がいいですよ", "応援の雰囲気を味わうなら外野！歌えなくても大丈夫です", "最初は内野の上のほうが全体が見えて分かりやすいです", "タオルだけ買っておくと楽しさが倍になります"]),
    build_sample(1, Some(3), "雨でも試合があるドームのありがたさ。仕事を早めに切り上げて3回から合流しました。", &["おつかれさまです！"]),
    build_sample(9, None, "今日の風速は10メートル。フライが上がるたびに球場全体がどよめいています。", &["名物ですね", "帽子を飛ばされないように！"]),
    build_sample(5, None, "応援傘を新調しました☂️ 今夜は何回開けるかな。", &["5回は開きたいですね"]),
    build_sample(10, Some(1), "デーゲーム日和。芝生の席でのんびり観るのが最近のお気に入りです。", &["気持ちよさそう！", "子ども連れでも楽しめますか？", "家族連れが多いので安心ですよ"]),
    build_sample(6, None, "1対0の投手戦がいちばん好きです。分かってくれる方いますか？", &["分かります。1球も目が離せない", "胃は痛くなりますけどね"]),
    build_sample(12, None, "ルーキーのプロ初ヒットを現地で見届けました。二軍のころから追いかけていたので泣きそうです。", &["おめでとうございます！", "10年後に自慢できるやつですね"]),
    build_sample(11, None, "ひとり観戦デビューしてきました。思っていたよりずっと気楽で楽しい！", &["ようこそ！"]),
    build_sample(2, Some(2), "夕焼けとカクテル光線が重なるこの時間が、いちばん好きです。", &["浜風まで感じる写真ですね", "待ち受けにしたい"]),
    build_sample(3, None, "チャンステーマを通勤中に練習しています。口ずさんでいたら、向かいの人と目が合いました。たぶん仲間です。", &["それ私かもしれません"]),
    build_sample(4, None, "スクワット応援の翌日、階段がつらいです。", &["あるあるです", "いい運動だと思うことにしています"]),
    build_sample(1, None, "スコアブックをつけはじめて3試合目。6-4-3の併殺を書けたときの達成感がすごい。", &[]),
    build_sample(7, None, "遠征で福岡に来る方へ。試合のあとは屋台もいいですが、うどんもぜひ。", &["ごぼう天ですね！", "メモしました"]),
    build_sample(8, Some(1), "屋根が開いた日の開放感、写真では伝わりきらないのが悔しいです。", &["一度は行ってみたい球場です"]),
    build_sample(5, None, "Just moved to Tokyo and saw my first game. The singing never stops! Looking for people to go with.", &["Welcome! 外野席でいっしょに歌いましょう", "Come join us on Saturday!"]),
    build_sample(9, None, "跳びはねる応援、1試合で8,000歩になっていました。", &[]),
    build_sample(6, None, "祖父からもらった30年前のユニフォームで参戦。何人にも声をかけてもらいました。", &["すてきな話ですね"]),
    build_sample(2, None, "勝った日のスポーツニュースは、全部の局をはしごします。", &["負けた日は早寝です", "翌朝の新聞も買います"]),
    build_sample(10, None, "仙台の春のナイターは冬装備で来てください。毛布とカイロ、本当に使います。", &["助かります！"]),
    build_sample(12, Some(2), "試合前の練習から見る派です。外野手のキャッチボールだけでずっと見ていられる。", &[]),
    build_sample(11, None, "女性ひとりでも行きやすい席を探しています。おすすめがあれば教えてください。", &["上段の通路側が出入りしやすくておすすめです", "同行者募集の女性限定もいいですよ"]),
    build_sample(3, None, "推しのタオルが再入荷していました。3枚目ですが、保存用なので問題ありません。", &["必要経費です"]),
    build_sample(1, None, "12球団の本拠地めぐり、今年こそ達成します。残りは3つ！", &["応援しています！"]),
];

pub async fn seed_timeline(dev: &DevState, users: &SeedUsers) -> anyhow::Result<()> {
    let (pool, now) = (&dev.app.pool, dev.app.now());
    let mut commenters = users.fans[20..].iter().cycle();

    for (index, sample) in SAMPLE_POSTS.iter().enumerate() {
        let mut club_fans = users
            .fans
            .iter()
            .filter(|fan| fan.club_id == sample.club_id);
        let earlier_post_count = SAMPLE_POSTS[..index]
            .iter()
            .filter(|other| other.club_id == sample.club_id)
            .count();
        let fan = club_fans
            .nth(earlier_post_count)
            .filter(|_| index != DEMO_POST_INDEX);
        let author_id = fan.unwrap_or(&users.demo).user_id;
        let photo_id = match sample.scene_index {
            Some(scene_index) => Some(store_scene(dev, author_id, scene_index).await?),
            None => None,
        };
        let age = TimeDelta::minutes((5 * index * index + 4 * index + 8) as i64);
        let post = NewPost {
            body: sample.body.to_owned(),
            club_id: Some(sample.club_id),
            photo_id,
            client_id: None,
        };
        let post_id = save_post(pool, author_id, post, now - age).await?.id;

        for ((divisor, body), commenter) in (2..).zip(sample.comments).zip(&mut commenters) {
            let comment = NewComment {
                body: (*body).to_owned(),
                client_id: None,
            };
            save_comment(
                pool,
                commenter.user_id,
                post_id,
                comment,
                now - age / divisor,
            )
            .await?;
        }
    }
    Ok(())
}
